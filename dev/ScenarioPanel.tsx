import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../src/components/Button';
import { Dialog } from '../src/components/Dialog';
import { ToggleRow } from '../src/components/ListRow';
import { useRefresh } from '../src/hooks/useRemote';
import {
  SCENARIO_LABELS,
  activeScenarios,
  setScenario,
  type Scenario,
} from './scenarios';
import type { FakePushService } from './standIns/FakePushService';
import { systemLog } from './standIns/systemLog';
import { WarningControls } from './WarningControls';

export const ScenarioPanel = observer(function ScenarioPanel({
  push,
}: {
  push: FakePushService | null;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const refresh = useRefresh();
  // The dialog would cover a new notification.
  useEffect(
    () =>
      reaction(
        () => systemLog.notifications.length,
        () => setIsOpen(false),
      ),
    [],
  );
  return (
    <>
      <View style={styles.opener}>
        <IconButton
          icon="flask-outline"
          label="Scenarios"
          color="#FFFFFF"
          onPress={() => setIsOpen(true)}
        />
      </View>
      <Dialog
        isVisible={isOpen}
        title="Scenarios"
        onDismiss={() => setIsOpen(false)}
      >
        <View>
          {(Object.keys(SCENARIO_LABELS) as Scenario[]).map((scenario) => (
            <ToggleRow
              key={scenario}
              title={SCENARIO_LABELS[scenario]}
              isOn={activeScenarios.has(scenario)}
              onChange={(isOn) => {
                setScenario(scenario, isOn);
                void refresh();
              }}
            />
          ))}
        </View>
        <WarningControls push={push} />
        <Button
          label="Close"
          variant="plain"
          onPress={() => setIsOpen(false)}
        />
      </Dialog>
    </>
  );
});

const styles = StyleSheet.create({
  opener: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: -22,
    borderRadius: 22,
    backgroundColor: '#00000066',
  },
});
