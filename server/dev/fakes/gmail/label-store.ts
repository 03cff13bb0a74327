import {FakeGmailError} from './gmail-error.js';
import type {Label, MailboxState} from './mailbox-state.js';

/** Gmail compares label names without case, and treats `-` and `/` as equal. */
function normalizeLabelName(name: string): string {
  return name.toLowerCase().replaceAll('-', '/');
}

export class LabelStore {
  constructor(private readonly state: MailboxState) {}

  list(): Label[] {
    return [...this.state.labels.values()];
  }

  get(labelId: string): Label {
    const label = this.state.labels.get(labelId);
    if (!label) {
      throw new FakeGmailError('notFound');
    }
    return label;
  }

  getId(name: string): string {
    const label = this.findByName(name);
    if (!label) {
      throw new Error(
        `Mailbox ${this.state.emailAddress} has no label named "${name}"`,
      );
    }
    return label.id;
  }

  create(name: string): Label {
    if (this.findByName(name)) {
      throw new FakeGmailError('aborted');
    }
    this.state.createdLabelCount += 1;
    const label: Label = {
      id: `Label_${this.state.createdLabelCount}`,
      name,
      type: 'user',
    };
    this.state.labels.set(label.id, label);
    return label;
  }

  validateIds(labelIds: string[]): void {
    const unknownLabelId = labelIds.find(
      labelId => !this.state.labels.has(labelId),
    );
    if (unknownLabelId !== undefined) {
      throw new FakeGmailError(
        'invalidArgument',
        `Invalid label: ${unknownLabelId}`,
      );
    }
  }

  private findByName(name: string): Label | undefined {
    return this.list().find(
      label => normalizeLabelName(label.name) === normalizeLabelName(name),
    );
  }
}
