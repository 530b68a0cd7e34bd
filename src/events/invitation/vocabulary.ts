const anyOf = (words: string) => words.trim().replace(/\s*\n\s*/g, '|');

// Structure finds most of an invitation in any language. These settle what structure leaves in doubt.

export const ID_LABEL = anyOf(`
    (?:zoom |teams )?(?:meeting|webinar|besprechungs|konferenz|vergadering|mötes|møde|møte)[ -]?(?:id|number|nummer|kennnummer)
    (?:id|identifiant|n°|numéro|número|numero) (?:de |da |della |di |du )?(?:la )?(?:réunion|reunión|reunião|riunione|webinaire)
    id\\. de reunión|identyfikator spotkania|идентификатор (?:конференции|собрания)
    ミーティング ?(?:id|番号)|会議 ?id|会议 ?(?:id|号)|腾讯会议|會議 ?(?:id|識別碼)|회의 ?id|모임 ?id|id`);

export const PASSCODE_LABEL = anyOf(`
    (?:zoom |teams |meeting[ -]?|webinar )?(?:pass ?code|password|passwort|kenncode|kennwort)|pwd?
    code secret|mot de passe(?: de la réunion)?|código de acc?ess?o|contraseña(?: de la reunión)?|senha(?: da reunião)?
    codice d.accesso|wachtwoord(?:code)?|toegangscode|lösenord|adgangskode|passord|kod dostępu|hasło
    код доступа|пароль|секретный код|(?:ミーティング ?)?パス(?:コード|ワード)|(?:会议)?密码|密碼|암호`);

/** What is typed on the phone, where that differs from the meeting's id. */
export const PHONE_CODE_LABEL = anyOf(`
    (?:meeting )?pin|access code|(?:phone )?conference (?:id|code)|participant code|zugriffscode|telefonkonferenz-id
    code d.accès|id de (?:la )?conférence(?: téléphonique)?|id\\.? de conferencia(?: telefónica)?`);

export const SERVICE_NAME =
    /zoom|teams|google|gmail|webex|skype|lync|goto|calendly|tripit|jitsi|facetime|chime|whereby|\bmeet\b/i;

export const JOINING = new RegExp(
    anyOf(`
        \\bjoin|\\bdial|\\bcall-in|one tap|by phone|video (?:call|system|conferenc)|web conference|\\bsip\\b|h\\.323
        teiln[ae]hm|beitr[ei]t|einw[aä]hl|rejoindre|particip[ae]r? [àad]|composez|unirse|únase|entrar|ingress|partecipa
        deelnemen|anslut|dołącz|подключ|присоедин|войти|参加|加入|참가`),
    'i',
);

/** A greeting that a service writes in its host's name. */
export const INVITING = new RegExp(
    anyOf(`
        invit(?:ing|es) you|been invited|lädt Sie|vous invite|(?:está|ti sta) (?:invit|convid)ando|[lt]e invita
        nodigt u|bjuder in|kutsuu|zaprasza|приглашает|招待して|邀请您|邀請您|초대합니다`),
    'i',
);

/** Whole sentences of a service's, which structure cannot tell from a person's. */
export const STOCK_SENTENCE = new RegExp(
    anyOf(`
        join (?:\\w+ ){1,2}from your computer, tablet|dial in (?:on|using) your phone|following link to join
        this is an? (?:\\w+ ){1,2}web conference|when it.s time, join
        dial a number based on your current location|点击链接入会`),
    'i',
);
