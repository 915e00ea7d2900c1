/** Has a browser ask before a reload or closing the tab throws away unsaved work. A phone has no such moment. */
export const useCloseGuard: (unsaved: boolean) => void = () => {};
