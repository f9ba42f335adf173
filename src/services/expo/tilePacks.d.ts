declare module '*.tiles' {
  const assetModuleId: number;
  export default assetModuleId;
}
