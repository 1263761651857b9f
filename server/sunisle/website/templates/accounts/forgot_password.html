{% extends "accounts/form_page.html" %}
{% block title %}{{ t('forgot_password.title') }}{% endblock %}
{% block subtitle %}{{ t('forgot_password.subtitle') }}{% endblock %}
{% block fields %}{{ ui.form_field(form.email, autocomplete='username') }}{% endblock %}
{% block submit_label %}{{ t('forgot_password.submit') }}{% endblock %}
{% block links %}<a class="button plain" href="/account/login">{{ t('login.back') }}</a>{% endblock %}
