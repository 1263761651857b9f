import { observable, runInAction } from 'mobx';

export const SCENARIO_LABELS = {
  offline: 'Offline',
  slow: 'Slow network (4 s)',
  oldData: 'Old fetchedAt (7 hours)',
  fixedSnapshot: 'Fixed snapshot (UV 9, sea 18 °C)',
  locationDenied: 'Location denied',
  outsideTaiwan: 'Located outside Taiwan',
  notificationsDenied: 'Notifications denied',
  storageFull: 'Storage full',
  deviceClock: "Keep the browser's clock",
  noMap: 'No map provider (reloads)',
  fakePush: 'Fake push service (reloads)',
};

export type Scenario = keyof typeof SCENARIO_LABELS;

/** These select which stand-in is handed in, so they apply at launch. */
const LAUNCH_SCENARIOS: readonly Scenario[] = ['noMap', 'fakePush'];

export const activeScenarios = observable.set(
  new URLSearchParams(window.location.search).getAll('scenario') as Scenario[],
);

export function setScenario(scenario: Scenario, isActive: boolean): void {
  runInAction(() =>
    isActive ? activeScenarios.add(scenario) : activeScenarios.delete(scenario),
  );
  const url = new URL(window.location.href);
  url.searchParams.delete('scenario');
  activeScenarios.forEach((name) => url.searchParams.append('scenario', name));
  window.history.replaceState(null, '', url);
  if (LAUNCH_SCENARIOS.includes(scenario)) {
    window.location.reload();
  }
}
