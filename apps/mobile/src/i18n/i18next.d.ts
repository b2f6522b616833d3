import type about from './catalogs/en/about.json';
import type backup from './catalogs/en/backup.json';
import type comfort from './catalogs/en/comfort.json';
import type common from './catalogs/en/common.json';
import type exportSection from './catalogs/en/export.json';
import type fields from './catalogs/en/fields.json';
import type forecast from './catalogs/en/forecast.json';
import type guide from './catalogs/en/guide.json';
import type logbook from './catalogs/en/logbook.json';
import type map from './catalogs/en/map.json';
import type measure from './catalogs/en/measure.json';
import type model from './catalogs/en/model.json';
import type passage from './catalogs/en/passage.json';
import type plan from './catalogs/en/plan.json';
import type predict from './catalogs/en/predict.json';
import type result from './catalogs/en/result.json';
import type settings from './catalogs/en/settings.json';
import type weatherCodes from './catalogs/en/weatherCodes.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        about: typeof about;
        backup: typeof backup;
        comfort: typeof comfort;
        common: typeof common;
        export: typeof exportSection;
        fields: typeof fields;
        forecast: typeof forecast;
        guide: typeof guide;
        logbook: typeof logbook;
        map: typeof map;
        measure: typeof measure;
        model: typeof model;
        passage: typeof passage;
        plan: typeof plan;
        predict: typeof predict;
        result: typeof result;
        settings: typeof settings;
        weatherCodes: typeof weatherCodes;
      };
    };
  }
}
