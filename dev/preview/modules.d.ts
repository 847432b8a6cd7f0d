declare module '*.css';

declare module 'virtual:camera-scenes' {
  const svgDocuments: string[];
  export default svgDocuments;
}
