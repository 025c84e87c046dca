import {useState} from 'react';

import {ActionButton} from '../components/ActionButton';
import {Checkbox} from '../components/Checkbox';
import {ControlSection} from '../components/ControlSection';
import {Select} from '../components/Select';
import {useSimulator} from '../SimulatorProvider';

const PLATFORM_LABELS = {android: 'Android', ios: 'iOS'};
const COLOR_SCHEME_LABELS = {'': 'System', light: 'Light', dark: 'Dark'};
const WIDTH_LABELS = {'320px': '320', '': '390', '430px': '430'};
const FONT_SCALE_LABELS = {'1.0': '100%', '1.5': '150%', '2.0': '200%'};

export function DeviceControls() {
  const {appState, device, fontScaleEmulator, linking, network} =
    useSimulator();
  const [link, setLink] = useState('porchlight://');
  // A frame's color-scheme sets prefers-color-scheme for the page inside it.
  const frameStyle = (window.frameElement as HTMLElement).style;

  return (
    <ControlSection title="Phone" isOpen>
      <Checkbox
        label="Online"
        isChecked={network.isOnline}
        onChange={isOnline => network.setOnline(isOnline)}
      />
      <Checkbox
        label="App in the foreground"
        isChecked={appState.isForeground()}
        onChange={isForeground => appState.setForeground(isForeground)}
      />
      <label>
        Battery: {device.batteryPercent}%
        <input
          type="range"
          value={device.batteryPercent ?? 0}
          onChange={event =>
            (device.batteryPercent = event.target.valueAsNumber)
          }
        />
      </label>
      <Select<string>
        label="Appearance"
        value={frameStyle.colorScheme}
        optionLabels={COLOR_SCHEME_LABELS}
        onChange={colorScheme => (frameStyle.colorScheme = colorScheme)}
      />
      <Select<string>
        label="Width"
        value={frameStyle.width}
        optionLabels={WIDTH_LABELS}
        onChange={width => (frameStyle.width = width)}
      />
      <Select<string>
        label="Text size"
        value={fontScaleEmulator.fontScale.toFixed(1)}
        optionLabels={FONT_SCALE_LABELS}
        onChange={fontScale =>
          fontScaleEmulator.setFontScale(Number(fontScale))
        }
      />
      <Select
        label="Platform"
        value={device.platform}
        optionLabels={PLATFORM_LABELS}
        onChange={platform => {
          device.platform = platform;
          window.location.reload();
        }}
      />
      <input
        aria-label="Link"
        value={link}
        onChange={event => setLink(event.target.value)}
      />
      <ActionButton
        label="Open link"
        onPress={() => linking.incomingLinks.emit(link)}
      />
      <ActionButton
        label="Restart app"
        onPress={() => window.location.reload()}
      />
    </ControlSection>
  );
}
