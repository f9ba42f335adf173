/* A phone draws no scroll bar gutter, and no outline around a focused text field. */
* {
  scrollbar-width: none;
}
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* A phone's switch has a white thumb inside its track. Matching every div here would slow each restyle. */
[style*='width: 40px']:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > [style*='radius'] {
    height: 100%;
    border-radius: 16px !important;
  }
  > [style*='height'] {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: white !important;
  }
  &:has(:checked) > [style*='height'] {
    left: 20px;
  }
}

/* A list corrects its own offset when rows above it resize. A browser would correct it a second time. */
* {
  overflow-anchor: none;
}

/* On a phone a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A browser scrolls even hidden overflow to a focused field, which displaces a sheet that is sliding in. */
div:has([role='dialog']) {
  overflow: clip !important;
}

/* On a phone a covered screen keeps its layout. At zero size a virtualized list would mount all its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}

/* A page cannot set env(safe-area-inset-*) for its frames. These keep the app clear of the bezel's cutout and home bar. */
.framed [style*='safe-area-inset-top'] {
  padding-top: 44px !important;
  padding-bottom: 20px !important;
}

/* The browser registers each Inter file as regular, so its fallback for CJK text would never be bold. */
@font-face {
  font-family: Inter_600SemiBold;
  src: local('Noto Sans CJK JP Bold'), local('Hiragino Sans W6'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF;
}
@font-face {
  font-family: Inter_700Bold;
  src: local('Noto Sans CJK JP Bold'), local('Hiragino Sans W6'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF;
}
