import {Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';

import type {PermissionName, PermissionService} from '@/services/permissions';

import {ANDROID_HANDLERS} from './androidHandlers';
import {IOS_HANDLERS} from './iosHandlers';

const HANDLERS = Platform.OS === 'ios' ? IOS_HANDLERS : ANDROID_HANDLERS;

const SETTINGS_PAGES: Partial<
  Record<PermissionName, 'notifications' | 'fullscreen'>
> = {
  notifications: 'notifications',
  criticalAlerts: 'notifications',
  fullScreenAlerts: 'fullscreen',
};

export const permissions: PermissionService = {
  check: name => HANDLERS[name].check(),
  request: name => HANDLERS[name].request?.() ?? HANDLERS[name].check(),
  openSettings: name =>
    HANDLERS[name].openSettings?.() ?? openSettings(SETTINGS_PAGES[name]),
};
