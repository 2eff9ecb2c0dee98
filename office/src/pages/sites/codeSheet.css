.code-sheet {
  display: none;
}

@page {
  margin: 12mm;
}

@media print {
  body:has(.code-sheet) {
    overflow: visible !important;
  }
  body:has(.code-sheet) > :not(.code-sheet) {
    display: none;
  }
  .code-sheet {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .code-sheet section {
    align-content: center;
    padding: 2mm 4mm;
    border: 1px dashed;
    text-align: center;
    break-inside: avoid;
  }
  .code-sheet :is(h2, p) {
    margin: 0;
  }
  .code-sheet canvas {
    image-rendering: pixelated;
  }
}
