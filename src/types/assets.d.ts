// Metro evaluates an asset import to a module identifier; Node evaluates it to the file's path.
declare module '*.png' {
  const source: number;
  export default source;
}
declare module '*.jpg' {
  const source: number;
  export default source;
}
declare module '*.webp' {
  const source: number;
  export default source;
}
declare module '*.ttf' {
  const source: number;
  export default source;
}
declare module '*.m4a' {
  const source: number;
  export default source;
}
declare module '*.wav' {
  const source: number;
  export default source;
}
