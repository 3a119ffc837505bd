// Metro evaluates an asset import to a module identifier; Node evaluates it to the file's path.
declare module '*.png' {
  const source: number;
  export default source;
}
declare module '*.jpg' {
  export { default } from '*.png';
}
declare module '*.webp' {
  export { default } from '*.png';
}
declare module '*.ttf' {
  export { default } from '*.png';
}
declare module '*.m4a' {
  export { default } from '*.png';
}
declare module '*.wav' {
  export { default } from '*.png';
}
