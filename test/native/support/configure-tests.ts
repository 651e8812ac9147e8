import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DEFAULT_START_TIME } from '../../support/test-clock';
import './native-network';

// Babel inlines this variable, but expo-router is left untranspiled to save time.
Object.assign(process.env, { EXPO_OS: Platform.OS });

configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => jest.setSystemTime(Date.parse(DEFAULT_START_TIME)));
