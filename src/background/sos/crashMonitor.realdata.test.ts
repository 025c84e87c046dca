import {readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';

import {SosTestPhone} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import {toAccelerationSample} from '@/adapters/conversions/acceleration';

/** `[timeS, x, y, z]`, in m/s² as Android reports them. */
type Row = number[];

function readRows(fileName: string): Row[] {
  const bytes = readFileSync(
    path.join(process.env.DATA_DIRECTORY!, 'accelerometer', fileName),
  );
  const text = String(fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  const [, ...lines] = text.trim().split('\n');
  return lines.map(line => line.split(',').map(Number));
}

/** The recordings have no GPS, so the speed is simulated. */
async function replayAtDrivingSpeed(rows: Row[]): Promise<SosTestPhone> {
  const phone = new SosTestPhone();
  const {accelerometer} = phone.services;
  await phone.start();
  await phone.setSpeed(20);
  const offsetMs = Date.now() - rows[0]![0]! * 1000;
  for (const [timeS = NaN, x = NaN, y = NaN, z = NaN] of rows) {
    const timestamp = Math.round(offsetMs + timeS * 1000);
    jest.advanceTimersByTime(timestamp - Date.now());
    accelerometer.samples.emit(
      toAccelerationSample({x, y, z, timestamp}, 'android'),
    );
  }
  expect(accelerometer.isSampling).toBe(true);
  return phone;
}

it('never prompts during an aggressive drive', async () => {
  const rows = readRows('drive-trip-17.csv.gz').map(
    ([, uptimeNs = NaN, ...axes]) => [uptimeNs / 1e9, ...axes],
  );

  const phone = await replayAtDrivingSpeed(rows);
  await advanceTime();

  expect(rows.length).toBeGreaterThan(20_000);
  expect(phone.listBodies('POST /check-ins')).toEqual([]);
});

describe.each(['phone-drop-1.csv', 'phone-drop-2.csv'])('%s', fileName => {
  it('alerts no one while the car keeps moving', async () => {
    const phone = await replayAtDrivingSpeed(readRows(fileName));

    await advanceTime(60_000);

    expect(phone.listBodies('POST /check-ins')).toHaveLength(1);
    expect(phone.listBodies('POST /check-ins/{id}/confirm')).toHaveLength(1);
    expect(phone.listBodies('POST /sos')).toEqual([]);
  });

  it('alerts the contacts if the car stops', async () => {
    const phone = await replayAtDrivingSpeed(readRows(fileName));

    await phone.setSpeed(0);
    await advanceTime(60_000);

    expect(phone.listBodies('POST /sos')).toMatchObject([{type: 'crash'}]);
  });
});
