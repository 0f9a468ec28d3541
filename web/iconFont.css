@font-face {
  font-family: MaterialDesignIcons;
  src: url('./icons.generated.woff2');
  font-display: block;
}
