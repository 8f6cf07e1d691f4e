const EVENT_NAMES = ["online", "offline"];

export const browserNetwork = {
  watchConnection(onChange) {
    const reportConnection = () => onChange({ isOffline: !navigator.onLine });
    reportConnection();
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportConnection));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportConnection));
  }
};
