/* react-native-web ignores `thumbColor` while a switch is on, and draws it teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
