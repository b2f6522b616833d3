// SheetJS's slim build has the same API, without the legacy formats and code pages.
declare module 'xlsx/dist/xlsx.mini.min' {
  export * from 'xlsx';
}
