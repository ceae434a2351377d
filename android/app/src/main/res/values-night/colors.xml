<resources>
    <color name="brand">#B5CFFF</color>
    <color name="surface">#14161B</color>
</resources>
