body {
  margin: 0;
  background: #e5e8ed;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
  height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: 32px;
}
main {
  display: flex;
  width: 390px;
  height: min(844px, 100dvh - 32px);
  overflow: clip;
  border-radius: 28px;
  box-shadow: 0 8px 32px rgb(17 24 39 / 15%);
  /* Keeps what the app fixes to the window inside the frame. */
  contain: paint;
}
/* A field's own border shows its focus, as on a phone. */
main :is(input, textarea) {
  outline: none;
}
aside {
  box-sizing: border-box;
  width: 376px;
  max-height: 100dvh;
  padding: 4px 20px 20px;
  overflow: auto;
  border-radius: 12px;
  background: white;
}
aside h2 {
  margin: 16px 0 6px;
  color: #626873;
  font-size: 12px;
  text-transform: uppercase;
}
aside p,
aside label {
  display: flex;
  flex-wrap: wrap;
  margin: 6px 0;
  align-items: center;
  gap: 8px;
}
aside input {
  margin: 0;
  accent-color: #1c6ca9;
}
.logins button {
  min-width: 120px;
}
aside article {
  margin: 6px 0;
  overflow-wrap: anywhere;
}
aside small {
  display: block;
  color: #626873;
}
aside button,
.handle {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #e8f4fd;
  color: #0f4a73;
  font: inherit;
  cursor: pointer;
}
.handle {
  display: none;
}

@media (max-width: 800px) {
  main {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  aside {
    position: fixed;
    inset: 0 0 0 auto;
    max-width: 100%;
    border-radius: 0;
    box-shadow: 0 0 32px rgb(17 24 39 / 30%);
  }
  .handle {
    display: block;
    position: fixed;
    z-index: 1;
    top: 40%;
    right: 0;
    padding: 10px 0;
    border-radius: 6px 0 0 6px;
    font-size: 10px;
    writing-mode: vertical-rl;
  }
  .handle[aria-expanded='false'] + aside {
    display: none;
  }
}
