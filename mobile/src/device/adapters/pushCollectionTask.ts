import type { DeviceServices } from '../deviceServices';

// SCAFFOLD
export function definePushCollectionTask(_services: DeviceServices): void {}
