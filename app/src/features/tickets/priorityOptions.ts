import { ticketPriorities } from '@handrail/contract';
import { listOptions, ticketPriorityLabels } from '../../records/labels';

/** Most urgent first. */
export const priorityOptions = listOptions(ticketPriorities, ticketPriorityLabels).reverse();
