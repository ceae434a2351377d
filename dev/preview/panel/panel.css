.desktop-page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  padding: 12px;
  background: var(--page-background);
  color: var(--page-text);
}

.desktop-page iframe {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid light-dark(#15171c, #30343f);
  border-radius: 54px;
  box-shadow: 0 20px 50px rgb(16 20 30 / 25%);
}

.panel {
  display: grid;
  grid-template-columns: 310px;
  gap: 12px;
  max-height: 100%;
  overflow-y: auto;
  font-size: 13px;
}

@media (min-width: 1140px) {
  .panel {
    grid-template-columns: 310px 310px;
  }

  .panel section:first-child {
    grid-row: span 2;
  }
}

.panel section {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--page-surface);
}

.panel h2 {
  margin-bottom: 4px;
  font: 15px PretendardStd-Bold;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 36px;
}

.panel :is(select, input[type='text']) {
  width: 172px;
  height: 30px;
  padding: 0 8px;
  border: 1px solid var(--page-border);
  border-radius: 8px;
  background: var(--page-surface);
}

.panel input {
  accent-color: var(--page-accent);
}

.panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

.panel button {
  margin: 6px 6px 0 0;
}

.panel [role='alert'] {
  color: light-dark(#c4261d, #ff958c);
}

.panel-value {
  margin-left: auto;
  color: var(--page-muted);
}
