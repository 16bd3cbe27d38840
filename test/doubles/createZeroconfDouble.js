import { EventEmitter } from 'node:events';

/**
 * Imitates the class of react-native-zeroconf. `startScan(options, {addService, emitError})` stands
 * for the native module, and can return a function that stops it.
 */
export function createZeroconfDouble(startScan) {
  return class Zeroconf extends EventEmitter {
    /** Instances whose native listeners have not been removed. */
    static activeCount = 0;
    #services = {};
    #stopScan;

    constructor() {
      super();
      Zeroconf.activeCount += 1;
    }

    scan(options) {
      this.#stopScan = startScan(options, {
        addService: service => void (this.#services[service.name] = service),
        emitError: fields => this.emit('error', Object.assign(new Error('scan failed'), fields)),
      });
    }

    stop() {
      this.#stopScan?.();
    }

    getServices() {
      return this.#services;
    }

    removeDeviceListeners() {
      Zeroconf.activeCount -= 1;
    }
  };
}
