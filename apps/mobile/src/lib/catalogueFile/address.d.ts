/** Vite gives such a file an address of its own, outside the bundle. */
declare module '*.json?url' {
  const address: string;
  export default address;
}
