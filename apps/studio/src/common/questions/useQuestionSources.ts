import { endpoints, requireFound, type ClassQuestion, type QuestionSource, type TeacherClass } from '@coach/contract';
import { LEVELS, type Level } from '@coach/domain';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useStaticApiQuery } from '../../api/requests';
import { useSessionControl } from '../../api/SessionProvider';
import { useUiLang } from '../../i18n/i18n';

interface SourceOption {
  value: string;
  title: string;
  buildSource: (level: Level) => QuestionSource;
}

export interface SourceGroup {
  label: string;
  hasLevel?: boolean;
  options: SourceOption[];
}

export interface QuestionSet {
  title: string;
  questions: ClassQuestion[];
}

interface QuestionSources {
  groups: SourceGroup[];
  /** Takes the data of a form that has SourceFields. */
  generateQuestions: (formData: FormData) => Promise<QuestionSet>;
}

export function useQuestionSources({ id: classId, resources }: TeacherClass): QuestionSources {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { api } = useSessionControl();
  const { topics = [], tenses = [] } = useStaticApiQuery(endpoints.getCourseCatalog, {}).data ?? {};
  const wordLists = resources.filter(({ summary }) => summary.kind === 'wordList');

  const groups: SourceGroup[] = [
    {
      label: t('wordLists'),
      options: wordLists.map(({ id, title }) => ({
        value: id,
        title,
        buildSource: () => ({ kind: 'wordList', resourceId: id }),
      })),
    },
    {
      label: t('mistakes'),
      hasLevel: true,
      options: [
        { value: 'mistakes', title: t('commonMistakes'), buildSource: (level) => ({ kind: 'mistakes', level }) },
      ],
    },
    {
      label: t('topics'),
      hasLevel: true,
      options: topics.map(({ id, title }) => ({
        value: `topic:${id}`,
        title: title[uiLang],
        buildSource: (level) => ({ kind: 'topic', topicId: id, level }),
      })),
    },
    {
      label: t('tenses'),
      options: tenses.map(({ id, name }) => ({
        value: `tense:${id}`,
        title: name,
        buildSource: () => ({ kind: 'tense', tense: id }),
      })),
    },
  ];

  async function generateQuestions(formData: FormData): Promise<QuestionSet> {
    const allOptions = groups.flatMap(({ options }) => options);
    const { title, buildSource } = requireFound(allOptions.find(({ value }) => value === formData.get('source')));
    const source = buildSource(v.parse(v.nullable(v.picklist(LEVELS), 'A1'), formData.get('level')));
    const questionCount = Number(formData.get('questionCount'));
    return {
      title,
      questions: await api.call(endpoints.generateQuestions, { classId, source, questionCount, uiLang }),
    };
  }

  return { groups: groups.filter(({ options }) => options.length > 0), generateQuestions };
}
