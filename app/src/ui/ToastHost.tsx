/** iOS and Android draw toasts natively; see ToastHost.web.tsx for the browser. */
export function ToastHost(): null {
  return null;
}
