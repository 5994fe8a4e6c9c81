/** Metro treats an HTML file as an asset: the import is a module ID for `expo-asset`. */
declare module '*.html' {
  const assetModuleId: number;
  export default assetModuleId;
}
