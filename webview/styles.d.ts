// The build imports a .text.css file as a string, and links every other .css file from the page.

declare module '*.text.css' {
  const css: string;
  export default css;
}

declare module '*.css';
