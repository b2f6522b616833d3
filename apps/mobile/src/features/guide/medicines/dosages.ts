/** A value, or a range from `value` to `maxValue`. A null unit is named by the sentence. */
export interface Amount {
  value: number;
  maxValue?: number;
  unit: 'mg' | 'g' | 'minutes' | 'hours' | null;
}

/** Each name is a placeholder in the guide's catalogue. */
type AmountName =
  | 'dose'
  | 'doseMicrograms'
  | 'repeatDose'
  | 'reliefDose'
  | 'patchCount'
  | 'leadTime'
  | 'interval'
  | 'maxWearTime'
  | 'dailyLimit'
  | 'firstDayLimit'
  | 'reliefDailyLimit';

export type Dosage = Partial<Record<AmountName, Amount>>;

/** Adult dosages. Where national labels disagree, each figure is the more conservative one. */
export const MEDICINE_DOSAGES = {
  // German and US labels. `dailyLimit` is their three preventive doses.
  dimenhydrinate: {
    dose: { value: 50, unit: 'mg' },
    reliefDose: { value: 50, maxValue: 100, unit: 'mg' },
    leadTime: { value: 30, maxValue: 60, unit: 'minutes' },
    interval: { value: 6, unit: 'hours' },
    dailyLimit: { value: 150, unit: 'mg' },
    reliefDailyLimit: { value: 300, unit: 'mg' },
  },
  // US and Swedish labels.
  meclizine: {
    dose: { value: 25, unit: 'mg' },
    leadTime: { value: 1, unit: 'hours' },
    interval: { value: 24, unit: 'hours' },
    dailyLimit: { value: 50, unit: 'mg' },
  },
  // UK label. It states no maximum, so the limits are the sums of its schedule.
  cinnarizine: {
    dose: { value: 30, unit: 'mg' },
    repeatDose: { value: 15, unit: 'mg' },
    leadTime: { value: 2, unit: 'hours' },
    interval: { value: 8, unit: 'hours' },
    firstDayLimit: { value: 60, unit: 'mg' },
    dailyLimit: { value: 45, unit: 'mg' },
  },
  // UK label and Danish formulary.
  cyclizine: {
    dose: { value: 50, unit: 'mg' },
    leadTime: { value: 1, maxValue: 2, unit: 'hours' },
    interval: { value: 8, unit: 'hours' },
    dailyLimit: { value: 150, unit: 'mg' },
  },
  // Summaries of the US label. `dailyLimit` is its two doses a day.
  promethazineHydrochloride: {
    dose: { value: 25, unit: 'mg' },
    leadTime: { value: 30, maxValue: 60, unit: 'minutes' },
    interval: { value: 8, maxValue: 12, unit: 'hours' },
    dailyLimit: { value: 50, unit: 'mg' },
  },
  // UK, South African and Australian product information. `dailyLimit` is one bedtime dose.
  promethazineTeoclate: {
    dose: { value: 25, unit: 'mg' },
    leadTime: { value: 1, maxValue: 2, unit: 'hours' },
    dailyLimit: { value: 25, unit: 'mg' },
  },
  // UK label. Packs give the strength in micrograms, which is spelled out because "µg" is misread.
  hyoscineTablets: {
    dose: { value: 0.3, unit: 'mg' },
    doseMicrograms: { value: 300, unit: null },
    leadTime: { value: 30, unit: 'minutes' },
    interval: { value: 6, unit: 'hours' },
    dailyLimit: { value: 0.9, unit: 'mg' },
  },
  // UK label. `interval` is the Danish label's pause between patches.
  scopolaminePatch: {
    patchCount: { value: 1, unit: null },
    leadTime: { value: 5, maxValue: 6, unit: 'hours' },
    maxWearTime: { value: 72, unit: 'hours' },
    interval: { value: 12, unit: 'hours' },
  },
} satisfies Record<string, Dosage>;

export type MedicineId = keyof typeof MEDICINE_DOSAGES;

/** Dried powder: Grøntved and others (1988) and Health Canada's monograph. */
export const GINGER_DOSAGE: Dosage = {
  dose: { value: 1, unit: 'g' },
  leadTime: { value: 30, unit: 'minutes' },
  dailyLimit: { value: 3, unit: 'g' },
};
