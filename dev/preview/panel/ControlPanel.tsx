import {useSyncExternalStore} from 'react';

import type {ControlState, PreviewControls} from '../controls/PreviewControls';
import {CheckboxField} from './CheckboxField';
import {CoordinatesField} from './CoordinatesField';
import {
  GPS_SIGNAL_OPTIONS,
  LOCALE_OPTIONS,
  LOCATION_ACCESS_OPTIONS,
  POSITION_OPTIONS,
  PROMPT_ANSWER_OPTIONS,
  PURCHASE_RESULT_OPTIONS,
  SUBSCRIPTION_OPTIONS,
} from './options';
import {SelectField} from './SelectField';
import {SliderField} from './SliderField';

export function ControlPanel({controls}: {controls: PreviewControls}) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const bindControl = <Name extends keyof ControlState>(name: Name) => ({
    value: state[name],
    onChange: (value: ControlState[Name]) => controls.setState({[name]: value}),
  });

  return (
    <>
      <section>
        <h2>Position</h2>
        <SelectField
          label="Preset"
          options={POSITION_OPTIONS}
          {...bindControl('position')}
        />
        <CoordinatesField {...bindControl('position')} />
        <SliderField
          label="Accuracy"
          unit=" m"
          min={5}
          max={300}
          step={5}
          {...bindControl('accuracyMeters')}
        />
        <SliderField
          label="Heading"
          unit="°"
          min={0}
          max={355}
          step={5}
          {...bindControl('headingDegrees')}
        />
        <CheckboxField label="Has a compass" {...bindControl('hasCompass')} />
        <CheckboxField
          label="Walk along the route"
          {...bindControl('isWalking')}
        />
        <button className="page-button" onClick={controls.leaveRoute}>
          Leave the route
        </button>
      </section>
      <section>
        <h2>Location</h2>
        <SelectField
          label="Permission"
          options={LOCATION_ACCESS_OPTIONS}
          {...bindControl('locationAccess')}
        />
        <SelectField
          label="Prompt answer"
          options={PROMPT_ANSWER_OPTIONS}
          {...bindControl('promptAnswer')}
        />
        <SelectField
          label="GPS signal"
          options={GPS_SIGNAL_OPTIONS}
          {...bindControl('gpsSignal')}
        />
      </section>
      <section>
        <h2>Network</h2>
        <CheckboxField
          label="Airplane mode"
          {...bindControl('isAirplaneMode')}
        />
        <CheckboxField
          label="Server hangs"
          {...bindControl('isServerHanging')}
        />
        <SliderField
          label="Latency"
          unit=" ms"
          min={0}
          max={5000}
          step={100}
          {...bindControl('latencyMs')}
        />
      </section>
      <section>
        <h2>Store</h2>
        <SelectField
          label="Subscription"
          options={SUBSCRIPTION_OPTIONS}
          {...bindControl('subscription')}
        />
        <SelectField
          label="Next purchase"
          options={PURCHASE_RESULT_OPTIONS}
          {...bindControl('nextPurchaseResult')}
        />
      </section>
      <section>
        <h2>Phone</h2>
        <SelectField
          label="Language"
          options={LOCALE_OPTIONS}
          {...bindControl('locale')}
        />
        <SliderField
          label="Text size"
          unit="×"
          min={0.8}
          max={2}
          step={0.1}
          {...bindControl('fontScale')}
        />
        <CheckboxField
          label="Screen reader"
          {...bindControl('isScreenReaderEnabled')}
        />
        <CheckboxField label="Disk is full" {...bindControl('isDiskFull')} />
        <button className="page-button" onClick={controls.triggerQuickAction}>
          Quick action
        </button>
        <button
          className="page-button"
          onClick={controls.launchFromQuickAction}>
          Quick action, cold start
        </button>
      </section>
    </>
  );
}
