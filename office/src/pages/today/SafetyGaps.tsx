import { Alert, Anchor } from '@mantine/core';
import type { Today } from '@rotalight/core/attendance/today';
import { fullName } from '@rotalight/core/staff/user';
import { PhoneOff } from 'react-feather';
import { Link } from 'react-router';
import { useAgency } from '../../hooks/useAgency';

const MOST_NAMES_SHOWN = 5;

type GapProps = { problem: string; remedy: string; page: string };

function Gap({ problem, remedy, page }: GapProps) {
  return (
    <Alert role="status" color="amber" icon={<PhoneOff />}>
      {problem}{' '}
      <Anchor component={Link} to={page} inherit underline="always">
        {remedy}
      </Anchor>
    </Alert>
  );
}

function firstFew(names: string[]) {
  const shown = names.slice(0, MOST_NAMES_SHOWN).join(', ');
  return names.length > MOST_NAMES_SHOWN ? `${shown} and more` : shown;
}

/** What would stop a lone worker and the office from ringing each other. */
export function SafetyGaps({ today }: { today: Today }) {
  const { emergencyNumber } = useAgency().config;
  const unreachable = firstFew(today.loneWorkersWithoutPhone.map(fullName));
  return (
    <>
      {today.hasLoneShifts && !emergencyNumber && (
        <Gap
          problem="Lone shifts are planned, but workers have no emergency number to call."
          remedy="Set one"
          page="/customise"
        />
      )}
      {unreachable && (
        <Gap
          problem={`Working alone with no phone number on record: ${unreachable}.`}
          remedy="Add phone numbers"
          page="/staff"
        />
      )}
    </>
  );
}
