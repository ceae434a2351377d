import './phone.css';

import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import {App} from '../../../App';
import {type Simulator, SimulatorContext} from './SimulatorContext';
import {StatusBar} from './StatusBar';

/** Shorter phones have a home button, and no notch or home bar. */
const MIN_NOTCHED_HEIGHT_PX = 660;
const NOTCHED_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};

export function Phone({simulator}: {simulator: Simulator}) {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const isNotched = height >= MIN_NOTCHED_HEIGHT_PX;
  const insets = isNotched ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <SimulatorContext value={simulator}>
      <div className="phone-screen">
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            <App services={simulator.services} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      <StatusBar height={insets.top} />
      {isNotched && <div className="phone-home-bar" />}
    </SimulatorContext>
  );
}
