import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useAppStores } from '../../src/components/appContext';
import { buildLocalWriteStatements } from '../../src/database/recordSql';
import type { Bullet } from '../../src/records/types';
import type { AppStores } from '../../src/stores/appStores';
import { formatOutline } from '../buildOutline';
import { createTestDevice } from '../testDevice';
import { advanceTime, renderEditor, sendEvent } from './renderApp';

/** The lines `row 0`, `row 1` and so on. */
export function buildNumberedLines(lineCount: number, indent = '') {
  return Array.from(
    { length: lineCount },
    (_, index) => `${indent}row ${index}`,
  ).join('\n');
}

export function createArabicDevice() {
  return createTestDevice({
    getLocale: () => ({
      languageTag: 'ar-EG',
      direction: 'rtl',
      uses24HourClock: false,
    }),
  });
}

/** Runs an accessibility action of the row that holds `text`. */
export function runRowAction(text: string, label: string) {
  const input = screen.getByDisplayValue(text);
  const { name: actionName } = input.props.accessibilityActions.find(
    action => action.label === label,
  );
  return sendEvent(input, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Like `renderEditor`, with access to the open outline, to sync and to the list's commits. */
export async function renderObservedEditor(outlineText: string) {
  const device = await createTestDevice();
  const { HardwareInputView } = device.services;
  const handleCommit = jest.fn();
  let stores: AppStores;
  device.services.HardwareInputView = function ObservedView(props) {
    stores = useAppStores();
    return (
      <Profiler id="list" onRender={handleCommit}>
        <HardwareInputView {...props} />
      </Profiler>
    );
  };
  const records = await renderEditor(outlineText, device);
  const getOutline = () => stores.editors.findEditor(records.entry.id)!.outline;

  return {
    ...records,
    handleCommit,
    readOutline: () => formatOutline(getOutline()),
    /** Delivers another device's version of a bullet. */
    pullBullet: async (bullet: Bullet) => {
      const updatedAt = new Date(Date.now() + 60_000).toISOString();
      const bullets = [{ ...bullet, updatedAt }];
      await act(() =>
        stores.database.runTransaction('sync', () => ({
          statements: buildLocalWriteStatements({ bullets }),
          records: { bullets },
        })),
      );
      await advanceTime();
    },
  };
}
