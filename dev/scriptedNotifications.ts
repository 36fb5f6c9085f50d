import type { PostedNotification } from './fakeCaptureSource';

export const KAKAOTALK_PACKAGE = 'com.kakao.talk';

function createKakaoMessage(title: string, body: string): PostedNotification {
  return { packageName: KAKAOTALK_PACKAGE, title, body };
}

const allocationMessage = createKakaoMessage(
  '[샘플증권] 공모주 배정 안내',
  '종목명: 가나바이오 / 배정수량: 12주 / 환불일: 2026-09-04',
);

/** Fictional messages about the sample catalogue's offerings, by the label of their button. */
export const SCRIPTED_NOTIFICATIONS = {
  Allocation: allocationMessage,
  'Allocation, listing today': createKakaoMessage(
    '삼성증권',
    '[삼성증권] 공모주 배정 안내\n계좌번호: 71***12-01\n종목명: 누리온소재\n배정수량: 7주',
  ),
  'Second account': createKakaoMessage(
    '삼성증권',
    '[삼성증권] 공모주 배정 안내\n계좌번호: 82***34-01\n종목명: 누리온소재\n배정수량: 7주',
  ),
  Sale: createKakaoMessage(
    '삼성증권',
    '[삼성증권] 매도 체결 안내\n계좌번호: 71***12-01\n종목명: 누리온소재\n체결수량: 4주\n체결단가: 30,000원',
  ),
  'Unknown stock': createKakaoMessage(
    'KB증권',
    '[KB증권] 공모주 배정 안내\n종목명: 라온테크 / 배정수량: 3주',
  ),
  Truncated: createKakaoMessage(
    '하나증권',
    '[하나증권] 공모주 청약 배정 결과\n종목명: 가나바이오 / 청약수량: 100주 / 배정…',
  ),
  'Not allotted': createKakaoMessage(
    '키움증권',
    '[키움증권] 공모주 배정 안내\n종목명: 가나바이오 / 배정수량: 0주',
  ),
  'Hidden content': createKakaoMessage('카카오톡', '민감한 알림 콘텐츠 숨김'),
  'Another app': { ...allocationMessage, packageName: 'com.example.messenger' },
};
