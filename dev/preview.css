html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  color: #1d1f23;
  font:
    14px/20px system-ui,
    sans-serif;
}
#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws no scrollbar track and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #f5f0ea;
}
.phone-frame iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1d1f23;
  border-radius: 52px;
  background: white;
}
.phone-frame aside {
  width: 240px;
}
.phone-frame dd {
  margin: 0 0 16px;
  font-size: 18px;
  font-weight: 600;
  line-height: 28px;
  user-select: all;
}
.phone-frame a {
  color: #b81d5b;
}

.stand-in {
  position: fixed;
  inset: 4px 8px auto;
  padding: 8px 12px;
  border-radius: 16px;
  background: white;
  box-shadow: 0 4px 20px #0004;
}
#incoming-message {
  pointer-events: none;
}
#incoming-message::before {
  content: 'Messages';
  display: block;
  font-weight: 600;
}
#scanner:not([hidden]) {
  top: 38%;
  display: flex;
  gap: 6px;
  white-space: nowrap;
}
#scanner input {
  flex: 1;
  min-width: 0;
}

#payment-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  padding: 8px 16px 42px;
  border: 0;
  border-radius: 24px 24px 0 0;
}
#payment-sheet::backdrop {
  background: #26242199;
}
#payment-sheet form {
  display: grid;
  gap: 8px;
}
#payment-sheet button {
  height: 52px;
  border: 0;
  border-radius: 16px;
  background: #f5f0ea;
  font:
    600 16px system-ui,
    sans-serif;
}
