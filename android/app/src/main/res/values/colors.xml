<!-- These repeat src/theme/tokens.ts for what Android draws without JavaScript. -->
<resources>
    <color name="navy">#12356F</color>
    <color name="amber">#FFC247</color>
    <color name="brand">#12356F</color>
    <color name="surface">#FFFFFF</color>
</resources>
