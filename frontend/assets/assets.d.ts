// Metro turns an imported asset into a handle that expo-font and expo-image accept.
declare module '*.otf' {
  const asset: number;
  export default asset;
}
declare module '*.woff2' {
  const asset: string;
  export default asset;
}
declare module '*.webp' {
  const asset: number;
  export default asset;
}
