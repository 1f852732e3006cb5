/* global document */
// Applies the value that appearance.web.ts stored, before the first paint. It is a file because the
// content security policy forbids inline scripts.
document.documentElement.style.colorScheme = localStorage.getItem('colorScheme');
