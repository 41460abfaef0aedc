import { isGroupLeader } from '@cavalcade/core/group/regroup';
import { isSameIncident } from '@cavalcade/core/group/reports';
import { formatSpokenDistance } from '@cavalcade/core/text/speech';
import i18n from '../../i18n/i18n';
import { selectGroupNotices, selectGroupView } from '../../store/live';
import { selectUnits } from '../../store/preferences';
import { formatCarGap } from './carText';
import { describeNotice, formatStoppedTitle, getNoticeKeys } from './noticeText';

// A condition that comes and goes with the signal is not announced again within this time.
const REPEAT_AFTER_MS = 120_000;

function formatNoticeSpeech(notice, units) {
  if (notice.type === 'stopped') {
    const gap = formatCarGap(notice.cars[0], units, formatSpokenDistance);
    return `${formatStoppedTitle(notice.cars)}, ${gap}.`;
  }
  const { title, detail } = describeNotice(notice, units);
  return notice.type === 'split' ? `${title}. ${detail}.` : `${title}.`;
}

function formatReportSpeech(report, units) {
  return i18n.t('group.reports.spoken', {
    kind: i18n.t(`group.reports.kinds.${report.kind}`),
    distance: formatSpokenDistance(report.distanceM, units),
  });
}

/** Returns the function that speaks whatever is new in the live store since its last call. */
export function createGroupAnnouncer({ store, guidance }) {
  const spokenReports = [];
  const activeAtMsByKey = new Map();
  let leftIds = null;

  function announceReports(reports, units) {
    for (const report of reports.filter(({ isApproaching }) => isApproaching)) {
      if (spokenReports.some((spoken) => isSameIncident(spoken, report))) continue;
      spokenReports.push(report);
      guidance.announce({ text: formatReportSpeech(report, units), priority: 'hazard' });
    }
  }

  function announceNotices(notices, units) {
    for (const notice of notices.filter(({ type }) => type !== 'report')) {
      const keys = getNoticeKeys(notice);
      const isNew = keys.some(
        (key) => Date.now() - (activeAtMsByKey.get(key) ?? 0) > REPEAT_AFTER_MS,
      );
      for (const key of keys) activeAtMsByKey.set(key, Date.now());
      if (isNew) guidance.announce({ text: formatNoticeSpeech(notice, units), priority: 'group' });
    }
  }

  // Those who had left before the first snapshot are not news.
  function announceDepartures({ self, leftParticipants }) {
    if (!self) return;
    const previousIds = leftIds;
    leftIds = leftParticipants.map(({ participantId }) => participantId);
    if (!previousIds || !isGroupLeader(self)) return;
    for (const { participantId, label, anonymous } of leftParticipants) {
      if (previousIds.includes(participantId)) continue;
      const text = i18n.t(anonymous ? 'group.leave.spoken' : 'group.leave.spokenNamed', {
        name: label,
      });
      guidance.announce({ text, priority: 'group' });
    }
  }

  return function announceChanges() {
    const state = store.getState();
    announceReports(selectGroupView(state).reports, selectUnits(state));
    announceNotices(selectGroupNotices(state), selectUnits(state));
    announceDepartures(selectGroupView(state));
  };
}
