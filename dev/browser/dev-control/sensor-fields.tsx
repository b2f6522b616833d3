import { type ReactNode, useState, useSyncExternalStore } from 'react';

import { SYNTHETIC_RUNS } from '../motion/synthetic-runs';
import type { ReplaySensor } from '../motion/replay-sensor';
import { styles } from './styles';

const NO_SENSOR_LABEL = 'No sensor';

export function SensorFields({ sensor }: { sensor: ReplaySensor }): ReactNode {
  const { selectedRun } = useSyncExternalStore(sensor.watchState, sensor.getState);
  const [fileError, setFileError] = useState<string | null>(null);
  // The selected run is an extra option when it came from a file.
  const runs = [...new Set([...Object.values(SYNTHETIC_RUNS), null, selectedRun])];

  async function loadFile(file: File | undefined): Promise<void> {
    if (!file) return;
    try {
      // Imported on demand to keep the CSV parser out of start-up.
      const { readRecordingFile } = await import('../motion/recording-file');
      sensor.selectRun(await readRecordingFile(file));
      setFileError(null);
    } catch (error) {
      setFileError(String(error));
    }
  }

  return (
    <>
      <label style={styles.field}>
        Simulated sensor
        <select
          style={styles.input}
          value={runs.indexOf(selectedRun)}
          onChange={({ target }) => sensor.selectRun(runs[target.selectedIndex] ?? null)}
        >
          {runs.map((run, index) => (
            <option key={index} value={index}>
              {run?.label ?? NO_SENSOR_LABEL}
            </option>
          ))}
        </select>
      </label>
      <label style={styles.field}>
        Replay a CSV file (t_s, x_g, y_g, z_g)
        <input
          type="file"
          accept=".csv"
          style={styles.input}
          onChange={({ target }) => void loadFile(target.files?.[0])}
        />
      </label>
      {fileError !== null && <strong role="alert">{fileError}</strong>}
    </>
  );
}
