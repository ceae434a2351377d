.phone-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  user-select: none;
}

/* A phone's scroll bars take no space, and its text fields have no focus ring. */
.phone-screen * {
  scrollbar-width: none;
}

.phone-screen :is(input, textarea) {
  outline: none;
}

.phone-status-bar,
.phone-home-bar {
  position: fixed;
  z-index: 10000;
  color: var(--page-text);
  pointer-events: none;
}

.phone-status-bar {
  inset: 0 28px auto 36px;
  display: flex;
  align-items: center;
  gap: 7px;
  font: 15px PretendardStd-SemiBold;
}

.phone-status-bar span {
  flex: 1;
}

.phone-home-bar {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

.phone-time-picker {
  width: 280px;
  padding: 20px;
  border-radius: 28px;
  background: var(--page-surface);
  color: var(--page-text);
}

.phone-time-picker::backdrop {
  background: rgb(0 0 0 / 45%);
}

.phone-time-picker form {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 8px;
}

.phone-time-picker label {
  width: 100%;
  font-family: PretendardStd-SemiBold;
}

.phone-time-picker input {
  width: 100%;
  margin-top: 12px;
  padding: 8px 16px;
  border: 1px solid var(--page-border);
  border-radius: 14px;
  background: none;
  font-size: 30px;
}

.phone-time-picker button {
  flex: 1;
  min-height: 48px;
}
