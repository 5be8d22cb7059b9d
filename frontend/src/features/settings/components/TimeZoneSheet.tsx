import { setLabTimeZone } from '@tankside/domain/members';

import { useCommandAction } from '@/components/form';
import { useUndoAction } from '@/components/lab';
import { OptionSheet } from '@/components/ui';
import { useLab } from '@/hooks';
import { joinDetails } from '@/utils';

import { findTimeZoneOption, formatTimeZone, searchTimeZones } from '../services/timeZones';

export function TimeZoneSheet({ onClose }: { onClose: () => void }) {
  const lab = useLab();
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  const currentOption = findTimeZoneOption(lab.timeZone);

  function saveTimeZone(timeZone: string) {
    const successMessage = `Time zone set to ${formatTimeZone(timeZone)}`;
    const createUndo = () => createUndoAction(setLabTimeZone, { timeZone: lab.timeZone }, {});
    void runAction(setLabTimeZone, { timeZone }, { errorMessages: {}, successMessage, createUndo });
  }

  return (
    <OptionSheet
      title="Time zone"
      subtitle="Ages, daily rounds and reports count days in it."
      searchLabel="Search by city or country"
      listOptions={(query) => searchTimeZones(query, currentOption)}
      describeOption={({ name, alternativeName, countryName, mainCities }) => ({
        key: name,
        title: formatTimeZone(name),
        subtitle: joinDetails(alternativeName, countryName, mainCities.join(', ')),
      })}
      selectedKey={currentOption?.name}
      onPick={({ name }) => {
        onClose();
        saveTimeZone(name);
      }}
      onClose={onClose}
    />
  );
}
