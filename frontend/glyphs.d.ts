/** Metro gives a bundled file as the number of its asset. */
declare module '*.pbf' {
  const asset: number;
  export default asset;
}
