html {
  color-scheme: light dark;
}
html,
body,
#phone,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font:
    15px system-ui,
    sans-serif;
  background: light-dark(#fbf8f5, #171412);
}
#phone {
  position: relative;
  overflow: clip;
}
#root {
  display: flex;
  user-select: none;
}
#root * {
  scrollbar-width: none;
}
.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
}
.other-tab {
  margin: 30vh auto;
  text-align: center;
}

.system-layer {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background: #0007;
}
.system-prompt {
  display: flex;
  flex-direction: column;
  width: 290px;
  max-height: 85%;
  border-radius: 16px;
  overflow: hidden;
  background: light-dark(#f2f2f4, #2c2c2e);
}
.system-prompt h2 {
  margin: 0;
  padding: 18px;
  font-size: 16px;
  text-align: center;
}
.system-prompt > button {
  flex: none;
  height: 46px;
  border: 0;
  border-top: 1px solid #8884;
  font: inherit;
  background: none;
  color: light-dark(#0059c8, #6cb2ff);
}
.system-content {
  padding: 0 16px 12px;
  overflow: auto;
  overflow-wrap: anywhere;
}
.picker {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
}
.picker label {
  position: relative;
}
.picker img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.picker input {
  position: absolute;
  right: 2px;
  bottom: 2px;
  width: 20px;
  height: 20px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 14px;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
  padding: 0;
  font-weight: 600;
}
fieldset button {
  padding: 7px 11px;
  border: 1px solid #8886;
  border-radius: 8px;
  font: inherit;
  background: none;
}
fieldset button[aria-pressed='true'] {
  color: white;
  background: #0059c8;
}

@media (min-width: 1100px) {
  body {
    display: flex;
    justify-content: center;
    gap: 48px;
    background: light-dark(#e9e5e0, #0d0c0b);
  }
  #phone {
    width: 390px;
    height: min(844px, 100% - 36px);
    margin-top: 8px;
    border: 10px solid #2b2826;
    border-radius: 36px;
  }
  aside {
    width: 380px;
    overflow: auto;
  }
}
