@font-face {
  font-family: NotoSansThai-Regular;
  src: url('../../../app/assets/fonts/NotoSansThai-Regular.ttf');
}

@font-face {
  font-family: NotoSansThai-SemiBold;
  src: url('../../../app/assets/fonts/NotoSansThai-SemiBold.ttf');
}

@font-face {
  font-family: NotoSansThai-ExtraBold;
  src: url('../../../app/assets/fonts/NotoSansThai-ExtraBold.ttf');
}

* {
  scrollbar-width: none;
}

html {
  display: flex;
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#e9eeff, #05070f);
}

body {
  width: 100%;
  height: 100%;
  margin: auto;
  /* Keeps modals, which are fixed to the body, on the phone's screen. */
  contain: layout;
}

#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  background: Canvas;
}

@media (min-width: 600px) {
  body {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 2px;
    box-shadow: 0 0 0 10px light-dark(#0f172a, #334155);
  }
}

.side-panel {
  position: absolute;
  inset: 0 auto 0 calc(100% + 36px);
  width: 280px;
  overflow-y: auto;
  font:
    13px/1.55 NotoSansThai-Regular,
    sans-serif;

  h2 {
    margin: 16px 0 4px;
    font: 15px NotoSansThai-ExtraBold;
  }

  p {
    margin: 0 0 6px;
  }

  label {
    display: flex;
    justify-content: space-between;
    margin-bottom: 4px;
    text-transform: capitalize;
  }

  select {
    width: 110px;
  }

  button {
    width: 100%;
    margin-bottom: 6px;
    padding: 8px 12px;
    border: 0;
    border-radius: 12px;
    background: Canvas;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
}
