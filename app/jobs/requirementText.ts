import type { RequirementItem, RequirementMatch, VehicleType } from '@/api/generated';
import { formatClass } from '@/app/licence/qualificationText';
import type { TagProps } from '@/components/Tag';
import { vehicleTypeLabels } from '@/constants/labels';
import { formatCount } from '@/utils/text';

/** Whose profile a result describes: the reader's own, or an applicant's. */
export type MatchSubject = 'viewer' | 'applicant';

const unmetLicenceTexts = {
  other_jurisdiction: 'Issued in another country',
  other_province: 'Issued in another province',
  licence_expired: 'Licence expired',
};

export function formatRequiredExperience(yearCount: number): string {
  return `${formatCount(yearCount, "year's", "years'")} experience`;
}

export function describeRequirement(item: RequirementItem, vehicleType: VehicleType): string {
  switch (item.kind) {
    case 'class':
      return formatClass(item.label);
    case 'credential':
      return item.label ?? '';
    case 'experience':
      return formatRequiredExperience(item.requiredYears ?? 0);
    case 'vehicle':
      return vehicleTypeLabels[vehicleType];
  }
}

export function describeResult(item: RequirementItem, subject: MatchSubject): string {
  const { kind, result, heldYears = 0 } = item;
  const isViewer = subject === 'viewer';
  if (result !== 'met' && result !== 'not_met') return unmetLicenceTexts[result];
  if (kind === 'experience') return `${isViewer ? 'You have' : 'Has'} ${heldYears}`;
  if (kind === 'class' && result === 'met') return isViewer ? 'You hold it' : 'Holds it';
  const source = `${isViewer ? 'your' : 'their'} ${kind === 'class' ? 'licence' : 'profile'}`;
  return result === 'met' ? `On ${source}` : `Not on ${source}`;
}

/** The driver's verdict on a job card; undefined if the job asks for no class or credential. */
export function getLicenceTag({ items }: RequirementMatch): TagProps | undefined {
  const licenceItems = items.filter(({ kind }) => kind === 'class' || kind === 'credential');
  if (licenceItems.length === 0) return undefined;

  const unmet = licenceItems.find(({ result }) => result !== 'met');
  if (!unmet) return { label: 'Your licence qualifies', tone: 'success', icon: 'check' };

  const icon = 'card-account-details-outline';
  if (unmet.result === 'other_jurisdiction') return { label: "Another country's licence", icon };
  if (unmet.result === 'other_province') return { label: "Another province's licence", icon };
  if (unmet.result === 'licence_expired') {
    return { label: 'Your licence has expired', tone: 'warning', icon };
  }
  const name =
    unmet.kind === 'class' ? formatClass(unmet.label).replace(/^Class/, 'class') : unmet.label;
  return { label: `Needs ${name}`, tone: 'warning', icon };
}

/** The employer's verdict on an applicant; undefined if the job has no requirement. */
export function getMatchTag({ items, metCount }: RequirementMatch): TagProps | undefined {
  if (items.length === 0) return undefined;
  return metCount === items.length
    ? {
        label: metCount === 1 ? 'Meets it' : `Meets all ${metCount}`,
        tone: 'success',
        icon: 'check',
      }
    : { label: `Meets ${metCount} of ${items.length}`, tone: 'warning' };
}
