import { useServices } from '../services/ServicesContext';
import { type DeviceRuntime, getDeviceRuntime } from '../store/device/DeviceRuntime';

export function useDeviceRuntime(): DeviceRuntime {
  return getDeviceRuntime(useServices());
}
