import { ProOffer } from '@/components/pro/ProOffer';
import { DataSourceNotes } from '@/components/settings/DataSourceNotes';
import { SettingsContent } from '@/components/settings/SettingsContent';
import { WelcomeContent } from '@/components/settings/WelcomeContent';
import { Sheet } from '@/components/ui/Sheet';
import { VerdictExplanation } from '@/components/verdict/VerdictExplanation';

export type SheetName = 'welcome' | 'settings' | 'notes' | 'pro' | 'verdict';

interface DashboardSheetProps {
  name: SheetName;
  /** Receives the next content, or null when the sheet has closed. */
  onChange: (name: SheetName | null) => void;
}

/** One Sheet whose content changes, so two sheets are never stacked. */
export function DashboardSheet({ name, onChange }: DashboardSheetProps) {
  return (
    <Sheet contentKey={name} isDismissible={name !== 'welcome'} onDismiss={() => onChange(null)}>
      {name === 'welcome' && <WelcomeContent />}
      {name === 'settings' && (
        <SettingsContent onOpenPro={() => onChange('pro')} onOpenNotes={() => onChange('notes')} />
      )}
      {name === 'notes' && <DataSourceNotes onBack={() => onChange('settings')} />}
      {name === 'pro' && <ProOffer />}
      {name === 'verdict' && <VerdictExplanation />}
    </Sheet>
  );
}
