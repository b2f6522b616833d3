declare module '*.db' {
  /** Metro's asset id, for `Asset.fromModule`. */
  const assetId: number;
  export default assetId;
}
