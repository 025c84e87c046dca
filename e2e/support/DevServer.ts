import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import axios, {type AxiosInstance} from 'axios';

import {type ApiClient, createApiClient} from '@/api/client';

import {
  DEV_SERVER_PATH,
  parseServerUrl,
  SERVER_DIRECTORY,
} from '../../dev/devServerProcess';
import {
  type Demo,
  describeError,
  type RecordedMail,
  type RecordedPush,
} from '../../dev/simulator/devApi';
import {PREVIEW_DIRECTORY} from './buildArtifacts';
import {TestUser} from './TestUser';

export const TEST_PASSWORD = 'correct horse battery';

function createDevApi(serverUrl: string): AxiosInstance {
  const devApi = axios.create({baseURL: `${serverUrl}/dev`, adapter: 'fetch'});
  devApi.interceptors.response.use(undefined, error => {
    throw new Error(describeError(error));
  });
  return devApi;
}

/** A dev server with the demo town, on a free port and a PostgreSQL schema of its own. */
export class DevServer {
  readonly publicApi: ApiClient;
  private clockOffsetMs = 0;

  private constructor(
    readonly url: string,
    /** Calls the endpoints under /dev. */
    readonly devApi: AxiosInstance,
    private demo: Demo,
    readonly stop: () => Promise<unknown>,
  ) {
    this.publicApi = createApiClient({apiUrl: url, httpAdapter: 'fetch'});
  }

  static async start(hasDemoFamily: boolean): Promise<DevServer> {
    const child = spawn(
      DEV_SERVER_PATH,
      [
        '--disposable',
        '--port=0',
        `--demo-family=${hasDemoFamily}`,
        `--preview-directory=${PREVIEW_DIRECTORY}`,
      ],
      {cwd: SERVER_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit']},
    );
    const exit = once(child, 'exit');
    const stop = () => {
      child.stdin.end();
      return exit;
    };
    for await (const line of createInterface(child.stdout)) {
      const url = parseServerUrl(line);
      if (url) {
        const devApi = createDevApi(url);
        const {data: demo} = await devApi.get<Demo>('/demo');
        return new DevServer(url, devApi, demo, stop);
      }
    }
    const [exitCode] = await exit;
    throw new Error(`the dev server exited with code ${exitCode}`);
  }

  /** Positions on the town's roads. Crime is highest at `downtown`, around 23:00. */
  get landmarks() {
    return this.demo.landmarks;
  }

  /** Signs up a free user without a circle, as `displayName` in lower case at example.com. */
  async createUser(displayName: string): Promise<TestUser> {
    const email = `${displayName.toLowerCase().replaceAll(' ', '.')}@example.com`;
    const body = {email, displayName, password: TEST_PASSWORD};
    return new TestUser(
      this,
      await this.publicApi.post('/auth/signup', {body}),
    );
  }

  /** Returns Dana and Maya in a circle on Family Core that Dana owns, without grants. */
  async createFamily() {
    const parent = await this.createUser('Dana');
    const teen = await this.createUser('Maya');
    await parent.createCircle(teen);
    await parent.setPlan('family_core');
    return {parent, teen};
  }

  /** Needs `test.use({hasDemoFamily: true})`. */
  async signInDemoMember(name: string): Promise<TestUser> {
    const {members} = this.demo;
    const member = members.find(candidate => candidate.name === name);
    if (!member) {
      const names = JSON.stringify(members.map(candidate => candidate.name));
      throw new Error(`"${name}" is not among the demo members ${names}`);
    }
    const {email, password} = member;
    const body = {email, password, deviceName: 'Simulated phone'};
    return new TestUser(this, await this.publicApi.post('/auth/login', {body}));
  }

  /** Delivery is asynchronous, so assert with `expect.poll`. */
  /** Like a gateway, it drops repeated attempts: advancing the clock ends the lease of one in progress. */
  async listPushes(user: TestUser): Promise<RecordedPush[]> {
    const {data} = await this.devApi.get<RecordedPush[]>('/pushes');
    const pushes = data.filter(push => push.userId === user.id);
    return [
      ...new Map(pushes.map(push => [push.notificationId, push])).values(),
    ];
  }

  async listMail(recipient: string): Promise<RecordedMail[]> {
    const {data} = await this.devApi.get<RecordedMail[]>('/mail');
    return data.filter(message => message.to === recipient);
  }

  /** Runs a scheduled job to completion. */
  async runJob(name: string) {
    await this.devApi.post('/jobs/run', {name});
  }

  getTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** Moves only the server's clock. The `advanceTime` fixture also moves those of the phones. */
  async advanceClock(durationMs: number) {
    await this.devApi.post('/clock/advance', {durationMs});
    this.clockOffsetMs += durationMs;
  }
}
