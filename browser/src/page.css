@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../app/assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../app/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../app/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../app/assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../app/assets/fonts/JetBrainsMono-Bold.ttf');
}

html {
  color-scheme: dark;
  background: #0e0e0e;
  /* Hinting to whole pixels closes this font's narrow spaces. */
  text-rendering: geometricPrecision;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: #1a1a1a;
}

#phone * {
  scrollbar-width: none;
}

/* A field's own border shows its focus. */
input,
textarea {
  outline: none;
}

@media (min-width: 600px) and (min-height: 600px) {
  #phone {
    width: 400px;
    height: min(860px, 100% - 32px);
    border: 8px solid #000;
    border-radius: 32px;
    box-shadow: 0 0 0 1px #444;
  }
}

.date-field {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #444;
  border-radius: 8px;
  background: #333;
  color: #fff;
  font: 16px PlusJakartaSans-Regular;
}

.date-field:focus-within {
  border-color: #81b0ff;
}

.share-sheet {
  box-sizing: border-box;
  width: min(380px, 100% - 32px);
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: #2a2a2a;
  color: #fff;
  font: 16px PlusJakartaSans-Bold;
  text-align: center;
}

.share-sheet::backdrop {
  background: rgb(0 0 0 / 80%);
}

.share-sheet pre {
  max-height: 55dvh;
  overflow: auto;
  padding: 12px 8px;
  border-radius: 8px;
  background: #1a1a1a;
  font: min(12px, 3.4vw) / 1.5 JetBrainsMono-Regular;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.share-sheet button {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
  background: #333;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.share-sheet button:first-of-type {
  background: #81b0ff;
  color: #1a1a1a;
}

/* A thermal printer's usual character is 1.5 mm wide. */
#slip {
  display: none;
  color: #000;
  font: 2.5mm / 1.4 monospace;
  white-space: pre;
  page: slip;
}

@page slip {
  margin: 0;
}

@media print {
  html:has(#slip),
  body:has(#slip) {
    display: block;
    height: auto;
    overflow: visible;
    color-scheme: light;
    background: #fff;
  }

  #slip {
    display: block;
    margin: 0 auto;
    padding: 6mm 0;
  }

  #slip ~ * {
    display: none !important;
  }
}
