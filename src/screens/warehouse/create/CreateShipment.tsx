import { useState } from 'react';
import { Button } from '../../../components/Button';
import { NoCameraNotice } from '../../../components/camera/NoCamera';
import { PhotoCapture } from '../../../components/camera/PhotoCapture';
import type { CameraTrouble } from '../../../components/camera/types';
import { flash } from '../../../components/Flash';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { SaveError } from '../../../components/form/SaveError';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { lineShowing } from '../../../utils/domain/label/lineShowing';
import type { ShipmentDetails } from '../../../utils/domain/model';
import { useMessages, type Messages } from '../../../utils/i18n';
import { RestoredNotice } from '../../shared/form/RestoredNotice';
import { useRestored } from '../../shared/form/useDraft';
import { useLeaveGuard } from '../../shared/form/useLeaveGuard';
import { useIsInFront, type ScreenProps } from '../../shared/navigation';
import { LabelPhoto } from './LabelPhoto';
import { ConfirmSameParcel } from './NumberQuestion';
import { ReadingNotice } from './ReadingNotice';
import { ShipmentFields } from './ShipmentFields';
import { useShipmentForm } from './useShipmentForm';

/** The amount lies below the fold, and a missed one would be a parcel delivered for free. */
function saveLabel(t: Messages, details: ShipmentDetails | undefined): string {
  if (!details) return t.common.save;
  const { codAmount } = details;
  return codAmount > 0 ? t.create.saveWithCod(t.money(codAmount)) : t.create.saveWithoutCod;
}

export function CreateShipment({ navigation, route: { params } }: ScreenProps<'CreateShipment'>) {
  const t = useMessages();
  const isInFront = useIsInFront();
  const form = useShipmentForm(params);
  const { photo, reading } = form;
  const isNew = !useRestored('shipment') && !params.id;
  const guard = useLeaveGuard(form.isTouched, () => navigation.goBack());
  // A new shipment starts at the camera, from which Back leaves the screen and not to the form.
  const [camera, setCamera] = useState<'first' | 'again' | null>(isNew ? 'first' : null);
  const [trouble, setTrouble] = useState<CameraTrouble | null>(null);
  // Taken on focus, since each letter typed would match another line and move the photo.
  const [checking, setChecking] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const openCamera = () => setCamera('again');
  const closeCamera = () => setCamera(null);

  const submit = () =>
    form.submit(() => {
      flash('success', t.create.saved(form.details?.recipientName ?? ''));
      guard.finish();
    });

  function retakeWrongLabel() {
    form.dropLabel();
    openCamera();
  }

  const confirmation = isConfirming && (
    <ConfirmSameParcel form={form} onClose={() => setIsConfirming(false)} />
  );

  const capture = camera && (
    <PhotoCapture
      title={t.create.photograph}
      hint={t.create.aim}
      footer={<Button kind="secondary" label={t.create.byHand} onPress={closeCamera} />}
      active={isInFront}
      onCaptured={(uri) => photo.keep(uri).then(closeCamera)}
      onCancel={camera === 'first' ? guard.requestLeave : closeCamera}
      onTrouble={(reason) => {
        setTrouble(reason);
        if (reason) closeCamera();
      }}
    />
  );

  return (
    <Screen
      title={t.create.title}
      onBack={guard.requestLeave}
      overlay={guard.isAsking ? <ConfirmLeave {...guard.question} /> : capture || confirmation}
      footer={
        <>
          <SaveError message={form.question ? t.create.number.unsettled : form.saveError} />
          {!form.question && (
            <Text variant="asideStrong" color={form.number ? 'ink' : 'warning'} centered>
              {form.number ? t.create.number.atSave(form.number) : t.create.number.noneAtSave}
            </Text>
          )}
          <Button label={saveLabel(t, form.details)} onPress={submit} />
        </>
      }
    >
      {photo.uri && (
        <LabelPhoto
          uri={photo.uri}
          line={lineShowing(
            reading?.lines ?? [],
            checking || (reading?.label.fields.recipientName ?? ''),
          )}
          onRetake={openCamera}
        />
      )}
      <ScrollArea
        // Each photo starts at the top, where the notice says what it did to the form.
        key={photo.uri}
        top={
          <>
            <RestoredNotice />
            {form.refusal && <Notice tone="danger">{form.refusal}</Notice>}
            {trouble && (
              <NoCameraNotice reason={trouble} advice={t.create.typeInstead} onRetry={openCamera} />
            )}
            {photo.uri && <ReadingNotice form={form} />}
          </>
        }
      >
        {!photo.uri && trouble !== 'unavailable' && (
          <Button kind="secondary" icon="camera" label={t.create.photograph} onPress={openCamera} />
        )}
        <ShipmentFields
          form={form}
          isFromLabel={form.isFromLabel}
          answers={{ onWrongLabel: retakeWrongLabel, onKeep: () => setIsConfirming(true) }}
          onFocus={(name) => setChecking(form.draft[name] || checking)}
        />
      </ScrollArea>
    </Screen>
  );
}
