import axios from 'axios';

import type {Coordinate} from '@/api/generated';

/** The dev server's own endpoints. They stay reachable while the simulated phone is offline. */
export const devApi = axios.create({baseURL: '/dev'});

export const LANDMARK_LABELS = {
  home: 'Home',
  office: 'Office',
  school: 'School',
  soccerField: 'Soccer field',
  grocery: 'Grocery store',
  downtown: 'Downtown',
  grandmotherHome: "Rosa's house",
  trailhead: 'Trailhead',
  airport: 'Airport',
};

export type LandmarkId = keyof typeof LANDMARK_LABELS;
export type Landmarks = Record<LandmarkId, Coordinate>;

export interface DemoMember {
  id: string;
  name: string;
  email: string;
  password: string;
}

export interface Demo {
  regionName: string;
  landmarks: Landmarks;
  /** Empty until the family has been seeded. The first member owns the circle. */
  members: DemoMember[];
}

export interface RecordedPush {
  notificationId: string;
  userId: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface RecordedMail {
  to: string;
  subject: string;
  body: string;
}

/** Includes the response body, which holds the server's reason. */
export function describeError(error: unknown): string {
  if (axios.isAxiosError(error) && error.response) {
    const {config, status, data} = error.response;
    return `${config.method?.toUpperCase()} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
  }
  return String(error);
}
