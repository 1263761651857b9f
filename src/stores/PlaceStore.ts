import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Coordinates } from '../domain/coordinates';
import type { HomePlace } from '../domain/homePlace';
import { findTownshipAt } from '../domain/townshipLocator';
import type { Township } from '../domain/townships';
import { HOME_PLACE_FORMAT } from '../storage/formats/homePlace';
import type { AppStores } from './AppStores';
import { StoredCollection } from './StoredCollection';

const RECORD_ID = 'current';

export type LocationFailure = 'denied' | 'blocked' | 'unavailable' | 'outside';

export type DeviceLocation =
  | { status: 'located'; position: Coordinates; township: Township }
  | { status: LocationFailure };

export class PlaceStore {
  /** The result of the last `locateDevice`. */
  deviceLocation: DeviceLocation | null = null;
  private readonly collection: StoredCollection<HomePlace>;

  constructor(private readonly root: AppStores) {
    this.collection = new StoredCollection(root, HOME_PLACE_FORMAT);
    makeObservable(this, { deviceLocation: observableRef });
  }

  /** Null only before onboarding. */
  get current(): HomePlace | null {
    return this.collection.get(RECORD_ID);
  }

  load(): Promise<void> {
    this.setDeviceLocation(null);
    return this.collection.load();
  }

  /** Reads the phone's position without changing the home place. */
  async locateDevice({
    shouldPrompt,
  }: {
    shouldPrompt: boolean;
  }): Promise<DeviceLocation> {
    const location = await this.readDeviceLocation(shouldPrompt).catch(
      (): DeviceLocation => ({ status: 'unavailable' }),
    );
    this.setDeviceLocation(location);
    return location;
  }

  /** Makes the home place follow the phone, asking for permission if needed. False if it could not. */
  async followDevice(): Promise<boolean> {
    return this.saveDeviceLocation(
      await this.locateDevice({ shouldPrompt: true }),
    );
  }

  /** Moves a home place that follows the phone to where the phone is now. */
  async refresh(): Promise<void> {
    if (this.current?.source !== 'device') {
      return;
    }
    const location = await this.locateDevice({ shouldPrompt: false });
    // The user may have chosen a township while the position was being read.
    if (this.current?.source === 'device') {
      await this.saveDeviceLocation(location);
    }
  }

  selectTownship({ code, lat, lon }: Township): Promise<boolean> {
    return this.collection.save(RECORD_ID, {
      source: 'manual',
      lat,
      lon,
      townshipCode: code,
    });
  }

  private setDeviceLocation(location: DeviceLocation | null): void {
    runInAction(() => {
      this.deviceLocation = location;
    });
  }

  private async saveDeviceLocation(location: DeviceLocation): Promise<boolean> {
    if (location.status !== 'located') {
      return false;
    }
    return this.collection.save(RECORD_ID, {
      source: 'device',
      ...location.position,
      townshipCode: location.township.code,
    });
  }

  private async readDeviceLocation(
    shouldPrompt: boolean,
  ): Promise<DeviceLocation> {
    const { location } = this.root.services;
    const permission = await (shouldPrompt
      ? location.requestPermission()
      : location.getPermission());
    if (permission !== 'granted') {
      return { status: permission === 'blocked' ? 'blocked' : 'denied' };
    }
    const position = await location.getPosition();
    if (!position) {
      return { status: 'unavailable' };
    }
    const township = findTownshipAt(position);
    return township
      ? { status: 'located', position, township }
      : { status: 'outside' };
  }
}
