import { type ReactNode, useState, useSyncExternalStore } from 'react';

import { FORECAST_MODES, type ForecastMode, type ForecastSwitch } from '../forecast-switch';
import type { ReplaySensor } from '../motion/replay-sensor';
import { SensorFields } from './sensor-fields';
import { styles } from './styles';

interface DevControlProps {
  sensor: ReplaySensor;
  forecastSwitch: ForecastSwitch;
}

/** Switches the stand-ins. Its tab names the run while one plays. */
export function DevControl({ sensor, forecastSwitch }: DevControlProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { playingRun } = useSyncExternalStore(sensor.watchState, sensor.getState);
  return (
    <aside aria-label="Dev control" lang="en" dir="ltr" style={styles.root}>
      <button
        type="button"
        aria-expanded={isOpen}
        style={playingRun ? styles.playingTab : styles.tab}
        onClick={() => setIsOpen(!isOpen)}
      >
        {playingRun?.label ?? 'DEV'}
      </button>
      {isOpen && (
        <div style={styles.panel}>
          <SensorFields sensor={sensor} />
          <label style={styles.field}>
            Simulated forecast
            <select
              style={styles.input}
              defaultValue={forecastSwitch.getMode()}
              onChange={({ target }) => forecastSwitch.setMode(target.value as ForecastMode)}
            >
              {FORECAST_MODES.map((mode) => (
                <option key={mode}>{mode}</option>
              ))}
            </select>
          </label>
        </div>
      )}
    </aside>
  );
}
